import axe from 'axe-core';

export async function findAxeViolations() {
  const { violations } = await axe.run({
    resultTypes: ['violations'],
    selectors: false,
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}
