#pragma once

#include <windows.h>

#include <functional>
#include <string>
#include <vector>

namespace Sidehop {

// `phase` is "hover", "leave" or "drop". `x` and `y` are in the client area, in device-independent
// pixels, and are 0 for "leave".
using FileDragHandler = std::function<void(char const *phase, double x, double y)>;

// These functions must be called on the thread that owns the window.

// Makes the whole of `window` a drop target, because React Native's views have no drag events.
void SetFileDragHandler(HWND window, FileDragHandler handler);
// Must not be called before the window is destroyed.
void RemoveFileDragHandler();
// The files and directories of the latest drop.
std::vector<std::wstring> GetDroppedPaths();

} // namespace Sidehop
