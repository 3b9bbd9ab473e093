import { ActionEditorScreen } from "./actionEditor";
import { CategoryEditorScreen } from "./categoryEditor";
import { GridEditorScreen } from "./gridEditor";
import { GridNameScreen } from "./gridName";
import { GridsScreen } from "./grids";
import { LibraryScreen } from "./library";

export const libraryScreens = {
  ActionEditor: ActionEditorScreen,
  CategoryEditor: CategoryEditorScreen,
  GridEditor: GridEditorScreen,
  GridName: GridNameScreen,
  Grids: GridsScreen,
  Library: LibraryScreen,
};
