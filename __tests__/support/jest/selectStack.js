process.env.CLUBROOM_STACK_INDEX = String(process.env.JEST_WORKER_ID - 1);
