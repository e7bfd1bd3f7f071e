// An apostrophe keeps a spreadsheet from reading text as a formula. A cell may also begin after a
// separator inside the text, when the file is opened in a language that expects another separator.
const FORMULA_START = /((?:^|[,;\t\r\n])[ "]*)(['=+\-@＝＋－＠])/g;
const GUARDED_START = /((?:^|[,;\t\r\n])[ "]*)'(['=+\-@＝＋－＠])/g;

/** "1/2", "007" and "1e5" would become a date or a number, and be saved back as one. */
const FIGURE_LIKE = /^[\d.,][\d\s.,:/%eE+-]*$/;

/** Users' text as a cell that every spreadsheet keeps as text. */
export function guardText(text: string): string {
  return FIGURE_LIKE.test(text) && !/,[ ]*[+-]|[\t\r\n]/.test(text)
    ? `'${text}`
    : text.replace(FORMULA_START, "$1'$2");
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && FIGURE_LIKE.test(cell.slice(1))
    ? cell.slice(1)
    : cell.replace(GUARDED_START, '$1$2');
}
