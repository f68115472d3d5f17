import { act, screen } from '@testing-library/react-native';

const listInstances = () => screen.UNSAFE_root.findAll(() => true);
const getName = ({ type }) => type.displayName ?? type.name ?? type.render?.name ?? type;

/**
 * Runs `action`, and returns the name of each component at which a render began.
 * A component that renders gives its children new props objects.
 */
export async function listRenderedComponents(action) {
  const previousProps = new Set(listInstances().map(({ props }) => props));
  await act(action);
  const hasNewProps = ({ props }) => !previousProps.has(props);
  const renderRoots = listInstances()
    .filter((instance) => hasNewProps(instance) && !hasNewProps(instance.parent))
    .map(({ parent }) => parent);
  return [...new Set(renderRoots)].map(getName);
}
