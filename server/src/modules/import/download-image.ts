import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { MOST_UPLOAD_BYTES } from '../../media/pictures';

const TIME_LIMIT_MS = 30_000;

/** The agents check the address of every connection, redirects too, and refuse private ones. */
export function imageDownloader(
  filter?: RequestFilteringAgentOptions,
): (url: string) => Promise<Buffer> {
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(filter),
    httpsAgent: new RequestFilteringHttpsAgent(filter),
    // A proxy would make the connection for us, unchecked.
    proxy: false,
    responseType: 'arraybuffer',
    maxContentLength: MOST_UPLOAD_BYTES,
    maxRedirects: 3,
  });
  return async url =>
    (await client.get<Buffer>(url, { signal: AbortSignal.timeout(TIME_LIMIT_MS) })).data;
}
