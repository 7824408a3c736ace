export interface PageRange {
  offset: number;
  limit: number;
}

export interface Page<Row> {
  rows: Row[];
  totalCount: number;
}

/** Converts only the elements inside `range`, so that a page costs the same in any list. */
export function slicePage<Element, Row>(
  elements: readonly Element[],
  { offset, limit }: PageRange,
  convertElement: (element: Element) => Row,
): Page<Row> {
  return {
    rows: elements.slice(offset, offset + limit).map(convertElement),
    totalCount: elements.length,
  };
}
