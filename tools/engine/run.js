require(require('./bundle').bundled('tools/engine/main.ts'));
