export type DataValue = string | number | null;

/** How a workbook shows a column. A `time` value is a `Timestamp`. */
export type ColumnFormat = 'text' | 'longText' | 'integer' | 'hours' | 'time';

/** A column of a CSV file or a worksheet. `format` defaults to `text`. */
export type DataColumn<Item> = [label: string, getValue: (item: Item) => DataValue, format?: ColumnFormat];
