#pragma once

#include <windows.h>

#include <string>

namespace Sidehop {

// Returns an empty string if the clipboard holds no text.
std::wstring ReadClipboardText(HWND owner);
void WriteClipboardText(HWND owner, std::wstring const &text);

} // namespace Sidehop
