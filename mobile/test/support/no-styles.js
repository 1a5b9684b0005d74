// Jest does not compile the style sheet.
