import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { waitForShutdownSignal } from './shutdownSignal.js';

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const shutdownSignal = waitForShutdownSignal();
const server = await startServer({ config, logger });

await shutdownSignal;
await server.close();
