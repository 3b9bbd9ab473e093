import { GridEditorScreen } from "./gridEditor";
import { GridsScreen } from "./grids";
import { LibraryScreen } from "./library";

export const libraryScreens = {
  GridEditor: GridEditorScreen,
  Grids: GridsScreen,
  Library: LibraryScreen,
};
