import { createStub } from './createStub';
import { WINDOW, type NativeHost } from './Device';

type Props = Record<string, unknown>;

export interface ViewNode {
  tag: number;
  viewName: string;
  props: Props;
  children: ViewNode[];
  instanceHandle: unknown;
}

const ROW_HEIGHT = 60;

function containsScrollView({ viewName, children }: ViewNode): boolean {
  return viewName === 'RCTScrollView' || children.some(containsScrollView);
}

function isHidden({ props }: ViewNode) {
  return (
    props.display === 'none' ||
    props.accessibilityElementsHidden === true ||
    props.importantForAccessibility === 'no-hide-descendants'
  );
}

export function listNodes(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => [node, ...listNodes(node.children)]);
}

function listVisibleNodes(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => {
    if (isHidden(node)) return [];
    const children = node.viewName === 'RNSScreenStack' ? node.children.slice(-1) : node.children;
    return [node, ...listVisibleNodes(children)];
  });
}

/** Stands in for the native renderer: it keeps the committed view tree, and computes no real layout. */
export function createFabric({ copyToRealm, runTask }: NativeHost) {
  let rootNodes: ViewNode[] = [];
  let nodesByTag = new Map<number, ViewNode>();
  let handleEvent: (instanceHandle: unknown, type: string, payload: object) => void;
  const measuredTags = new Set<number>();

  function dispatchEvent({ instanceHandle, tag }: ViewNode, type: string, payload: object = {}) {
    handleEvent(instanceHandle, type, copyToRealm({ ...payload, target: tag }));
  }

  /** A list fills the window and each of its rows is short, so that a virtualized list renders them. */
  function getLayout(node: ViewNode) {
    const height = containsScrollView(nodesByTag.get(node.tag) ?? node)
      ? WINDOW.height
      : ROW_HEIGHT;
    return { x: 0, y: 0, width: WINDOW.width, height };
  }

  function dispatchLayoutEvents() {
    for (const node of nodesByTag.values()) {
      if (!node.props.onLayout || measuredTags.has(node.tag)) continue;
      measuredTags.add(node.tag);
      dispatchEvent(node, 'topLayout', { layout: getLayout(node) });
    }
  }

  const cloneNode = (node: ViewNode, children: ViewNode[], props?: Props) =>
    createStub({
      ...node,
      children,
      props: { ...node.props, ...props },
    });

  const uiManager = createStub({
    createNode: (
      tag: number,
      viewName: string,
      _rootTag: number,
      props: Props | null,
      instanceHandle: unknown,
    ) => createStub({ tag, viewName, props: props ?? {}, children: [], instanceHandle }),
    cloneNodeWithNewChildren: (node: ViewNode) => cloneNode(node, []),
    cloneNodeWithNewProps: (node: ViewNode, props: Props) => cloneNode(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => cloneNode(node, [], props),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ViewNode[], child: ViewNode) => childSet.push(child),
    completeRoot(_rootTag: number, childSet: ViewNode[]) {
      rootNodes = childSet;
      nodesByTag = new Map(listNodes(childSet).map((node) => [node.tag, node]));
      setImmediate(runTask, dispatchLayoutEvents);
    },
    registerEventHandler: (handler: typeof handleEvent) => (handleEvent = handler),
    measureLayout: (
      node: ViewNode,
      _ancestor: ViewNode,
      _onFail: unknown,
      onSuccess: (...layout: number[]) => void,
    ) => onSuccess(...Object.values(getLayout(node))),
  });

  return {
    uiManager,
    dispatchEvent,
    listVisibleNodes: () => listVisibleNodes(rootNodes),
  };
}
