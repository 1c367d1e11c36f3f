const assert = require('node:assert/strict');
const Parser = require('tree-sitter');
const Swift = require('tree-sitter-swift');
const { listFiles, readText, runCommand } = require('../project');

const XML_FILE_PATTERN = /\.(entitlements|plist|xcprivacy|xcscheme|xml)$/;

function checkKotlinSyntax() {
  const files = listFiles('android', /\.kt$/);
  runCommand('ktlint', files);
  return `${files.length} files pass ktlint`;
}

function findErrorLine(node) {
  const faultyChild = node.children.find(child => child.hasError);
  return faultyChild ? findErrorLine(faultyChild) : node.startPosition.row + 1;
}

function checkSwiftSyntax() {
  const parser = new Parser();
  parser.setLanguage(Swift);
  const files = listFiles('ios', /\.swift$/);
  for (const file of files) {
    const { rootNode } = parser.parse(readText(file));
    assert(
      !rootNode.hasError,
      `Syntax error at ${file}:${findErrorLine(rootNode)}`,
    );
  }
  return `${files.length} files parse`;
}

function checkXmlSyntax() {
  const files = ['android', 'ios'].flatMap(directory =>
    listFiles(directory, XML_FILE_PATTERN),
  );
  runCommand('xmllint', ['--noout', '--nonet', ...files]);
  return `${files.length} files are well formed`;
}

module.exports = { checkKotlinSyntax, checkSwiftSyntax, checkXmlSyntax };
