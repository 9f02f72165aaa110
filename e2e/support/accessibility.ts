import AxeBuilder from '@axe-core/playwright';
import { BANNER_SELECTOR } from './notifications';

/** Returns one line per element with a serious or critical axe violation. */
export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude(BANNER_SELECTOR).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
