// A browser gives positions only to an open page, so there is no task to define.
export {};
