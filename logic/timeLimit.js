/** Settles as `job` does, or rejects if that takes more than `ms`. */
export function withTimeLimit(ms, job) {
  let timer;
  const tooLate = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('The job timed out')), ms);
  });
  return Promise.race([job, tooLate]).finally(() => clearTimeout(timer));
}
