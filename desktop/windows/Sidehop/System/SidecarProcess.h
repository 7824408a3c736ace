#pragma once

#include <string>

namespace Sidehop {

// The directory of the running executable, without a trailing separator.
std::wstring GetAppDirectory();

// Starts the sidecar unless it is running, and returns the first line of its stdout. Blocks until
// that line arrives. Thread-safe.
std::string StartSidecar();

} // namespace Sidehop
