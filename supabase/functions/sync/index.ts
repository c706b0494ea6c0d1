import { serveJson } from '../_shared/server/http.ts';
serveJson(() => Promise.resolve({}));
