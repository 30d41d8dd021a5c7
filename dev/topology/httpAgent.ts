import { Agent } from 'node:http';

// uvicorn closes an idle connection after 5 s, which would race with its reuse.
export const httpAgent = new Agent({ keepAlive: false });
