// Fabric's native half: it keeps the tree of views, and draws nothing.
import {onIdle, timerGlobals} from './clock';

export const WINDOW = {width: 390, height: 844};

const roots = new Map();
const laidOut = new Set();
let hasChanged = false;

let lastRootTag = 1;

/** React keeps the tags that end in 1 for roots. */
export const nextRootTag = () => (lastRootTag += 10);

const copy = (node, children = []) => ({...node, children: [...children]});
const KNOWN = {
  createNode: (tag, name, root, props, fiber) => ({tag, name, fiber, children: []}),
  cloneNode: (node) => copy(node, node.children),
  cloneNodeWithNewProps: (node) => copy(node, node.children),
  cloneNodeWithNewChildren: copy,
  cloneNodeWithNewChildrenAndProps: (node, children) => copy(node, Array.isArray(children) ? children : []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot(root, children) {
    roots.set(root, children);
    hasChanged = true;
  },
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => 0,
};

export const fabric = new Proxy(KNOWN, {get: (known, name) => known[name] ?? (() => {})});

function collect(nodes, found) {
  for (const {tag, fiber, children} of nodes) {
    found.push({tag, fiber, props: fiber.stateNode?.canonical?.currentProps ?? {}});
    collect(children, found);
  }
  return found;
}

/** Every view, as {tag, fiber, props}, in drawing order. */
export const views = () => collect([...roots.values()].flat(), []);

/** The props of the nearest component round a view that has this prop. */
export function propsAround({fiber}, name) {
  for (let parent = fiber; parent; parent = parent.return) {
    if (parent.memoizedProps?.[name]) {
      return parent.memoizedProps;
    }
  }
  return null;
}

// Some views show their content only once they know their size. Each is told that it fills the window.
onIdle(() => {
  const waiting = hasChanged ? views().filter(({tag, props}) => props.onLayout && !laidOut.has(tag)) : [];
  hasChanged = false;
  for (const {tag, props} of waiting) {
    laidOut.add(tag);
    const event = {nativeEvent: {layout: {x: 0, y: 0, ...WINDOW}}, persist() {}};
    timerGlobals.setTimeout(() => props.onLayout(event));
  }
});
