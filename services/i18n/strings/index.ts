// Each file holds the words of one feature. Spanish and Arabic are model-translated from the English.
export * as account from './account';
export * as career from './career';
export * as chat from './chat';
export * as common from './common';
export * as credits from './credits';
export * as home from './home';
export * as images from './images';
export * as operator from './operator';
export * as paid from './paid';
export * as personality from './personality';
export * as photos from './photos';
export * as resume from './resume';
export * as videos from './videos';
export * as voice from './voice';
export * as writing from './writing';
