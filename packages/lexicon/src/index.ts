export { lexicon } from '../generated/lexicon';
