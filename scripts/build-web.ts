import { main } from './lib/main';
import { buildWeb } from './lib/web-build';

main(() => buildWeb('dist', {}));
