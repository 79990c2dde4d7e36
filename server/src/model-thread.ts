// The entry point of the thread that calls the vendor. On the main thread, parsing dozens of
// streams at once would delay every request.
import { parentPort, workerData } from "node:worker_threads";
import { serveModelCalls } from "./model/model-channel";
import type { ModelSettings } from "./model/model-settings";
import { createVendorModel } from "./model/vendor-model";

if (!parentPort) throw new Error("model-thread must be started as a worker thread");
serveModelCalls(createVendorModel(workerData as ModelSettings), parentPort);
