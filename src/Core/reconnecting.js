// Safari closes a page's database connections in the background, and every later use of one fails.
// The function returned runs `work(connection)`, and after a failure once more on a new
// connection, so `work` must be safe to repeat.
export function reconnecting(connect) {
  let current;
  return async work => {
    const tried = (current ??= connect());
    try {
      return await work(await tried);
    } catch {
      if (current === tried) current = connect();
      return work(await current);
    }
  };
}
