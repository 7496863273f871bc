/** Settles as `job` does, or rejects if that takes more than `ms`. */
export function withTimeLimit(
  ms,
  job,
  makeError = () => new Error('The job timed out'),
) {
  let timer;
  const tooLate = new Promise((_, reject) => {
    timer = setTimeout(() => reject(makeError()), ms);
  });
  return Promise.race([job, tooLate]).finally(() => clearTimeout(timer));
}
