import type {Fraction} from 'fraction.js';
import type {TextRange} from '../formulaError';
import {sortVariableNames} from '../variables';
import type {VariableMap, VariableName} from '../variables';
import type {Operator} from './tokenize';

export interface Operand {
  value: Fraction;
  /** The digits with their leading zeros; null if negative or fractional. */
  digits: string | null;
}

export type VariableValues = VariableMap<Operand>;

export interface VariableReference {
  kind: 'variable';
  name: VariableName;
  range: TextRange;
}

/** A node of the syntax tree. */
export type Expression = {range: TextRange} & (
  | {kind: 'integer'; digits: string}
  | {kind: 'decimal'; value: Fraction}
  | VariableReference
  | {kind: 'concatenation'; operands: Expression[]}
  | {kind: 'negation' | 'group'; operand: Expression}
  | {kind: 'binary'; operator: Operator; left: Expression; right: Expression}
);

/** Returns `expressions` and all their descendants, in text order. */
export function listNodes(expressions: readonly Expression[]): Expression[] {
  const nodes: Expression[] = [];
  function visitNode(node: Expression): void {
    nodes.push(node);
    if (node.kind === 'concatenation') {
      node.operands.forEach(visitNode);
    } else if (node.kind === 'negation' || node.kind === 'group') {
      visitNode(node.operand);
    } else if (node.kind === 'binary') {
      visitNode(node.left);
      visitNode(node.right);
    }
  }
  expressions.forEach(visitNode);
  return nodes;
}

export function listVariableReferences(
  expressions: readonly Expression[],
): VariableReference[] {
  return listNodes(expressions).filter(node => node.kind === 'variable');
}

/** Returns the variables of `expressions` in alphabetical order. */
export function listVariableNames(
  expressions: readonly Expression[],
): VariableName[] {
  return sortVariableNames(
    listVariableReferences(expressions).map(({name}) => name),
  );
}
