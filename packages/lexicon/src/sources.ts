// The uncompiled language files, for tools that run on Node.
export { readExamples } from './examples';
export { readLanguages } from './language-file';
export { patternsOf, type Pattern } from './patterns';
