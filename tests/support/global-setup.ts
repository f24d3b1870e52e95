import { startPostgres } from './postgres';

export default async function setUp(project) {
  const cluster = await startPostgres();
  project.provide('postgres', cluster.url);
  return cluster.stop;
}
