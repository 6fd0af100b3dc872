import {type FC, memo, useSyncExternalStore} from 'react';
import {defaults, screens, tree} from './substitute';
import {type ScreenNode, type StackNode, topScreen} from './tree';

const Content = memo(({id, name, props}: Omit<ScreenNode, 'hidesTabs'>) => {
  const Screen = screens.get(name);
  return Screen && <Screen {...props} componentId={id} />;
});

/** A hidden screen stays mounted and laid out, as on the phone. */
const Layer: FC<{screen: ScreenNode; shown: boolean; full?: boolean}> = ({
  screen,
  shown,
  full,
}) => (
  <div className={full ? 'layer full' : 'layer'} hidden={!shown} inert={!shown}>
    <Content id={screen.id} name={screen.name} props={screen.props} />
  </div>
);

const Tab: FC<{stack: StackNode; index: number; selected: boolean}> = ({
  stack: {tab},
  index,
  selected,
}) => {
  const look = defaults.options.bottomTab;
  return (
    <button
      role="tab"
      aria-label={tab?.text}
      aria-selected={selected}
      style={{
        color: String(selected ? look?.selectedTextColor : look?.textColor),
      }}
      onClick={() => tree.update({current: index})}>
      <i style={{maskImage: `url(${String(tab?.icon)})`}} />
      {tab?.text}
    </button>
  );
};

export const Navigator: FC = () => {
  const state = useSyncExternalStore(tree.subscribe, tree.get);
  const {stacks, current, drawer, drawerOpen, drawerWidth} = state;
  const top = topScreen(state);
  const hasTabs = stacks.length > 1;
  return (
    <>
      <div className="centre" inert={drawerOpen}>
        {stacks
          .flatMap(stack => stack.screens)
          .map(screen => (
            <Layer
              key={screen.id}
              screen={screen}
              shown={screen === top}
              full={!hasTabs || screen.hidesTabs}
            />
          ))}
        {hasTabs && !top?.hidesTabs && (
          <div role="tablist">
            {stacks.map((stack, index) => (
              <Tab
                key={stack.id}
                stack={stack}
                index={index}
                selected={index === current}
              />
            ))}
          </div>
        )}
      </div>
      {drawerOpen && (
        <div
          className="scrim"
          onClick={() => tree.update({drawerOpen: false})}
        />
      )}
      {drawer && (
        <div className="drawer" style={{width: drawerWidth}}>
          <Layer key={drawer.id} screen={drawer} shown={drawerOpen} full />
        </div>
      )}
    </>
  );
};
