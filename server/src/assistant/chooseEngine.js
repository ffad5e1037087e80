import { builtInEngine } from './builtIn/engine.js';
import { createLanguageModelEngine } from './languageModel/engine.js';

/** The language model when the settings name a model server, and otherwise the built-in engine. */
export const chooseEngine = (modelServer) =>
  modelServer ? createLanguageModelEngine(modelServer) : builtInEngine;
