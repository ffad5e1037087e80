import { createAssistant } from '../assistant.js';
import { builtInEngine } from './engine.js';

export const { assess } = createAssistant(builtInEngine);
