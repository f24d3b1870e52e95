import workerpool from 'workerpool';
import { documentText } from './import/document-text';

const MEMORY_MAX_BYTES = 600 * 1024 * 1024;

// Node's flags cap the heap and WebAssembly, but not the buffers that a ZIP file inflates into.
setInterval(() => process.memoryUsage.rss() > MEMORY_MAX_BYTES && process.exit(1), 20).unref();

workerpool.worker({ documentText });
