// Browsers have their own plural rules.
