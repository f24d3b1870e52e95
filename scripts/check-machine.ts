import { findChromium, findPostgres } from './programs';

// Up front, so that a missing program is installed once, or named before any test runs.
console.log(`Chromium: ${findChromium()}\nPostgreSQL: ${findPostgres()}`);
