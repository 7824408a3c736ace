#pragma once

#include <windows.h>

#include <string>
#include <vector>

namespace Sidehop {

// Both block until the dialog closes, and return no path if the user cancels it.
std::vector<std::wstring> PickFiles(HWND owner, bool isMediaOnly);
std::vector<std::wstring> PickDirectories(HWND owner, bool allowsMultiple);

} // namespace Sidehop
