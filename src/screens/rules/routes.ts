export type RulesParamList = {
  /** Without `ruleId`, the editor creates a rule. */
  RuleEditor: { ruleId?: string };
};
