// Parsing 5,000 records with zod would hold up start-up for a second where there is no JIT. These tests are built from
// the same schemas, but copy nothing and explain nothing.

const slowCheck = (schema) => (value) => value !== undefined && schema.safeParse(value).success;
const both = (first, second) => (value) => first(value) && second(value);

const RULES = {
  greater_than: (rule) => (rule.inclusive ? (value) => value >= rule.value : (value) => value > rule.value),
  less_than: (rule) => (rule.inclusive ? (value) => value <= rule.value : (value) => value < rule.value),
  max_length: (rule) => (value) => value.length <= rule.maximum,
  string_format: (rule) => (value) => rule.pattern.test(value),
  custom: (rule) => rule.fn,
};

function objectCheck({shape}) {
  const keys = Object.keys(shape);
  const checks = keys.map((key) => quickCheckOf(shape[key]));
  // Most fields repeat from one record to the next. NaN equals nothing, so each starts unknown.
  const lastPassed = keys.map(() => NaN);
  return (value) => {
    if (typeof value !== 'object' || value === null) {
      return false;
    }
    for (let at = 0; at < keys.length; at++) {
      const field = value[keys[at]];
      if (field !== lastPassed[at]) {
        if (!checks[at](field)) {
          return false;
        }
        lastPassed[at] = field;
      }
    }
    return Object.keys(value).length === keys.length;
  };
}

const TYPES = {
  object: objectCheck,
  string: () => (value) => typeof value === 'string',
  number: () => Number.isFinite,
  boolean: () => (value) => typeof value === 'boolean',
  enum: ({entries}) => Array.prototype.includes.bind(Object.values(entries)),
  literal: ({values}) => Array.prototype.includes.bind(values),
  default: ({innerType}) => quickCheckOf(innerType),
  nullable({innerType}) {
    const check = quickCheckOf(innerType);
    return (value) => value === null || check(value);
  },
  array({element}) {
    const check = quickCheckOf(element);
    return (value) => Array.isArray(value) && value.every((item) => check(item));
  },
  union: ({options}) => options.map(quickCheckOf).reduce((first, second) => (value) => first(value) || second(value)),
};

/** A test that a value is just what the schema would give for it: valid, with no field missing and none to drop. */
export function quickCheckOf(schema) {
  const {def} = schema;
  const rules = [...(def.check ? [def] : []), ...(def.checks ?? []).map((check) => check._zod.def)];
  if (!TYPES[def.type] || !rules.every((rule) => RULES[rule.check])) {
    return slowCheck(schema);
  }
  return rules.map((rule) => RULES[rule.check](rule)).reduce(both, TYPES[def.type](def));
}
