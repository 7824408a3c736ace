#pragma once

#include <windows.h>

#include <functional>
#include <string>

namespace Sidehop {

using ShortcutKeyHandler = std::function<void(std::wstring const &key)>;

// Reports "Enter" and "Escape" while `window` is active. React Native emits key events only while
// one of its views has the focus. Must be called on the thread that owns `window`.
void SetShortcutKeyHandler(HWND window, ShortcutKeyHandler handler);
void RemoveShortcutKeyHandler();

} // namespace Sidehop
