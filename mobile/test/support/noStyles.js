// Stands in for the style sheet. Looks are checked in the browser.
