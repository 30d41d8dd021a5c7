import { buildPlaywrightConfig } from '../support/playwrightConfig';

export default buildPlaywrightConfig(__dirname);
