const kilobytes = bytes => `${Math.ceil(bytes / 1000).toLocaleString('en')} kB`;

/** Prints a size beside its budget, and makes the process fail when it is over. */
export function holdToBudget(what, bytes, budget) {
  const over = bytes > budget;
  console.log(`${what}: ${kilobytes(bytes)} of ${kilobytes(budget)}${over ? ', OVER BUDGET' : ''}`);
  if (over) process.exitCode = 1;
}
