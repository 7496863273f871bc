import {generateBook} from './generate.js';

export const sampleBook = () => generateBook(650);
