#pragma once

#include <windows.h>

#include <string>

namespace Sidehop {

// These functions must be called on the thread that owns the window.

// Sets the icon, the initial and minimum sizes, and a title bar that follows the system's theme.
void ConfigureMainWindow(HWND window);
// While `message` is not empty, closing the window needs a confirmation.
void SetExitWarning(std::wstring const &message);
void RequestAttention(HWND window);

} // namespace Sidehop
