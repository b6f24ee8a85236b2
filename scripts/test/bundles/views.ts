// A stand-in for Fabric, which keeps the tree of native views that React commits. Nothing is laid out.

export interface View {
  tag: number;
  name: string;
  props: Record<string, any>;
  children: View[];
  fiber: any;
}

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const NOT_METHODS = /^(then|__esModule|\$\$typeof|default|toJSON|prototype)$/;
const ICONS = /[\ue000-\uf8ff]/g;

/** A native object on which any other method exists too, and does nothing. */
export function ignoringTheRest(known: object, otherMethod: () => unknown = () => {}) {
  return new Proxy(known, {
    get: (target, key) =>
      key in target || typeof key !== 'string' || NOT_METHODS.test(key) ? target[key] : otherMethod,
  });
}

/** Leaves out hidden views, inactive tabs and the screens beneath a stack's top one. */
function inSight(views: View[]): View[] {
  return views
    .filter(({ props }) => props.activityState !== 0 && props.display !== 'none')
    .flatMap((view) => [view, ...inSight(view.children.slice(view.name === 'RNSScreenStack' ? -1 : 0))]);
}

export function textOf(...views: View[]) {
  return inSight(views)
    .map(({ name, props }) => (name === 'RCTRawText' ? props.text : ' '))
    .join('')
    .replace(ICONS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The file in mobile/app that draws a view, as expo-router's nearest `Route` names it. */
export function routeFileOf({ fiber }: View): string | undefined {
  for (let above = fiber; above; above = above.return) {
    const file = above.memoizedProps?.node?.contextKey;
    if (file) return file.replace('./', '');
  }
}

export function createViews() {
  let roots: View[] = [];
  let priority = PRIORITY.default;
  let dispatch;

  const clone = (view: View, children: View[], props?: object) => ({
    ...view,
    children: [...children],
    props: { ...view.props, ...props },
  });

  return {
    inSight: () => inSight(roots),
    text: () => textOf(...roots),
    send(view: View, event: string, detail: object) {
      priority = PRIORITY.discrete;
      dispatch(view.fiber, event, { target: view.tag, ...detail });
      priority = PRIORITY.default;
    },
    uiManager: ignoringTheRest({
      createNode: (tag, name, _root, props, fiber) => ({
        tag,
        name,
        props: { ...props },
        children: [],
        fiber,
      }),
      cloneNodeWithNewChildren: (view) => clone(view, []),
      cloneNodeWithNewProps: (view, props) => clone(view, view.children, props),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, [], props),
      appendChild: (view, child) => view.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => (roots = set),
      registerEventHandler: (handler) => (dispatch = handler),
      unstable_DefaultEventPriority: PRIORITY.default,
      unstable_DiscreteEventPriority: PRIORITY.discrete,
      unstable_ContinuousEventPriority: PRIORITY.continuous,
      unstable_IdleEventPriority: PRIORITY.idle,
      unstable_getCurrentEventPriority: () => priority,
    }),
  };
}
