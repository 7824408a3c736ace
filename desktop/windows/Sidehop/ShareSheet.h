#pragma once

#include <windows.h>

#include <winrt/Windows.Foundation.h>

#include <string>
#include <vector>

namespace Sidehop {

// Must be called on the thread that owns `window`.
winrt::Windows::Foundation::IAsyncAction ShowShareSheet(
    HWND window, std::vector<std::wstring> paths);

} // namespace Sidehop
