// Long outlet lists, for the journey and the benchmark that keep them light.
const SCROLLS = [2_000, 40_000, 1_000_000];

export const fillArea = (server, area, count) =>
  server.sql`insert into outlets (type, name, route_area_id, territory_id)
     select 'doctor', 'Dr. Number ' || n, ${area.id}, ${area.territoryId} from generate_series(1, ${count}::int) n`;

// On a rep's Territory screen: the most rows in the page while thousands of doctors scroll by.
export async function mostRowsMounted(page) {
  await page.getByRole('tab', { name: /^Doctors\s*5,0\d\d/ }).click();
  const rows = page.getByTestId('outlet-row');
  await rows.first().hover();
  let most = await rows.count();
  for (const distance of SCROLLS) {
    const before = await rows.first().textContent();
    await page.mouse.wheel(0, distance);
    await page.waitForFunction(
      text =>
        document.querySelector('[data-testid=outlet-row]').textContent !== text,
      before,
    );
    most = Math.max(most, await rows.count());
  }
  return most;
}
