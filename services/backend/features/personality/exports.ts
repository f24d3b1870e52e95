export { languageFor } from './language';
export { askForFree } from './free-question';
export { TRAITS } from './prompt';
export { latestResult } from './results';
