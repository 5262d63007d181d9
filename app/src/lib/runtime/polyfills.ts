// A phone's engine ships with the app, and needs none.
export {};
