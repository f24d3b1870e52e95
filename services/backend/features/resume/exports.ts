export { resumeText } from './resumes';
