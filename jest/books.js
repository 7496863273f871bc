export {packBook as packed} from '../tools/book/pack.js';
