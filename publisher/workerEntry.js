// Plain JavaScript, because a new thread cannot read TypeScript until tsx is loaded in it.
require('tsx/cjs');
const { workerData } = require('piscina');

let runTask;

// Started by the first task, so that a failure to start rejects that task.
module.exports = (task) => {
  runTask ??= require(workerData.file).startWorker(workerData.shared);
  return runTask(task);
};
