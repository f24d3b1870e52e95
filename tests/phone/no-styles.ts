// Jest loads this in place of a style sheet.
export {};
