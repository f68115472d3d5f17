// Screens that another one covers stay in the page, hidden.
export function getCell(page, quadrant) {
  return page.getByTestId(`quadrant-${quadrant}`).filter({ visible: true });
}

export function getRow(page, title) {
  return page
    .getByTestId('matrix-row')
    .filter({ visible: true, has: page.getByText(title, { exact: true }) });
}

/** The titles of a cell from top to bottom. A recycling list's DOM order is not its visual order. */
export function getTitles(page, quadrant) {
  return getCell(page, quadrant)
    .getByTestId('matrix-row-title')
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((element) => element.textContent)
    );
}
