#pragma once

#include <windows.h>

#include <string>

namespace Sidehop {

// Returns false if no app can open the file.
bool OpenWithDefaultApp(HWND owner, std::wstring const &path);
void RevealInExplorer(std::wstring const &path);

} // namespace Sidehop
