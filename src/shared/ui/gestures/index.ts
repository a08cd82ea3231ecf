// All that needs Reanimated is imported lazily through this one module. With two such modules, the
// web build would move the library to a shared chunk, which loads at launch.
export { SheetPanel } from './SheetPanel';
export { SwipePanel } from './SwipePanel';
